export const DEMO_TIME_ZONE = 'Asia/Kolkata';

export const DEMO_LOGINS = {
  office: {
    email: 'office@example.com',
    description: 'Day shift at Head Office',
  },
  night: {
    email: 'night@example.com',
    description: 'Night shift at the Depot',
  },
  field: {
    email: 'field@example.com',
    description: 'Field employee, tracked on duty',
  },
  reliever: {
    email: 'reliever@example.com',
    description: 'Rotates between both sites, rostered only',
  },
  joiner: {
    email: 'joiner@example.com',
    description: 'New joiner, not yet onboarded',
  },
  leaver: {
    email: 'leaver@example.com',
    description: 'Left ten days ago',
  },
};

export type DemoRole = keyof typeof DEMO_LOGINS;
