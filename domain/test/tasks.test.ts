import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isTaskOverdue } from '../src/tasks/task-state';

const TODAY = '2027-02-08';

describe('isTaskOverdue', () => {
  it('is true from the day after the due date', () => {
    assert.equal(
      isTaskOverdue({ status: 'blocked', due_date: '2027-02-07' }, TODAY),
      true,
    );
  });

  it('is false on the due date', () => {
    assert.equal(
      isTaskOverdue({ status: 'todo', due_date: TODAY }, TODAY),
      false,
    );
  });

  it('is false for a done task', () => {
    assert.equal(
      isTaskOverdue({ status: 'done', due_date: '2027-02-07' }, TODAY),
      false,
    );
  });

  it('is false without a due date', () => {
    assert.equal(
      isTaskOverdue({ status: 'todo', due_date: null }, TODAY),
      false,
    );
  });
});
