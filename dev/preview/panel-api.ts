export const PANEL_CONFIG_PATH = '/panel-api/config';
export const PANEL_MAIL_PATH = '/panel-api/mail';

export interface PanelConfig {
  serverUrl: string;
  adminKey: string;
}

export interface PanelMail {
  to: string;
  subject: string;
  text: string;
  code?: string;
}
