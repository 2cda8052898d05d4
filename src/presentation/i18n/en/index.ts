import { assistant } from './assistant';
import { auth } from './auth';
import { common } from './common';
import { compliance } from './compliance';
import { earnings } from './earnings';
import { home } from './home';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { performance } from './performance';
import { plans } from './plans';
import { profile } from './profile';
import { tiers } from './tiers';
import { toolkit } from './toolkit';

export const en = {
  assistant,
  auth,
  common,
  compliance,
  earnings,
  home,
  links,
  network,
  notifications,
  onboarding,
  performance,
  plans,
  profile,
  tiers,
  toolkit,
};
