import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bankAccountSchema, phoneSchema } from '../src/employees/schemas';

test('a phone number with direction marks and a non-breaking hyphen is accepted', () => {
  assert.equal(
    phoneSchema.parse('\u202a+91 98765\u201143210\u202c'),
    '+919876543210',
  );
});

test('an account number with a zero-width space is accepted', () => {
  assert.equal(bankAccountSchema.parse('0012\u200b3456'), '00123456');
});
