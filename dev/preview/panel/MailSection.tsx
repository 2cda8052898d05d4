import type { FC } from 'react';

export const MailSection: FC = () => null;
