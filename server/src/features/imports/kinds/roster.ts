import type { NewShift } from '@muster/domain/schedule/schemas';
import type { ImportDefinition } from './definition';
import { ROSTER_HEADINGS, type RosterField } from './headings';
import { listDateColumns, rosterGridForm } from './roster-grid';
import { createRosterListForm } from './roster-list';

export const rosterImport: ImportDefinition<RosterField, NewShift> = {
  headings: ROSTER_HEADINGS,
  selectForm: table =>
    !table.columns.date && listDateColumns(table).length > 0
      ? rosterGridForm
      : createRosterListForm(table),
};
