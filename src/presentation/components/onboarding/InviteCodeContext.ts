import { createContext } from 'react';

/** The code from an invite link that opened the app, or empty. */
export const InviteCodeContext = createContext('');
