import { capture } from './capture';
import { delivery } from './delivery';
import { general } from './general';
import { insights } from './insights';
import { teamwork } from './teamwork';

export const en = { ...capture, ...delivery, ...general, ...insights, ...teamwork };
