import {
  EMPTY,
  ERROR,
  FILLED,
  goOffline,
  LOADING,
  openPicker,
  pressButton,
  selectRecord,
  submitInvalidForm,
  type Catalogue,
} from '../scenario';

export const TASKS_AND_SUPPORT_SCENARIOS = {
  Tasks: [
    FILLED,
    EMPTY,
    LOADING,
    ERROR,
    { ...ERROR, name: 'offlineUncached', phoneState: { network: 'offline' } },
  ],
  TaskDetail: [
    {
      ...FILLED,
      getParams: selectRecord('/tasks', 'in_progress'),
      steps: {
        timeLogSheet: pressButton('tasks:time.log'),
        timeLogErrors: submitInvalidForm('common:actions.save'),
      },
    },
  ],
  Announcements: [FILLED, EMPTY],
  AnnouncementDetail: [
    { ...FILLED, user: 'night', getParams: selectRecord('/announcements') },
  ],
  Tickets: [FILLED, EMPTY],
  TicketForm: [
    {
      name: 'blank',
      steps: {
        errors: submitInvalidForm('tickets:form.send'),
        offline: goOffline,
        categoryPicker: openPicker('tickets:form.category'),
      },
    },
  ],
  TicketThread: [
    { ...FILLED, getParams: selectRecord('/tickets') },
    { name: 'resolved', getParams: selectRecord('/tickets', 'resolved') },
  ],
  Notifications: [FILLED, EMPTY],
} satisfies Partial<Catalogue>;
