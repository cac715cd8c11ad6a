import type { en } from '../en';
import { capture } from './capture';
import { delivery } from './delivery';
import { general } from './general';
import { insights } from './insights';
import { teamwork } from './teamwork';

// Model-translated.
export const es: typeof en = { ...capture, ...delivery, ...general, ...insights, ...teamwork };
