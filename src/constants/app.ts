export { version as APP_VERSION } from '../../package.json';

/** Raise it when the disclosure's wording changes: partners then acknowledge it again. */
export const RISK_DISCLOSURE_VERSION = 1;
