import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import type { Translation } from './translation';
import { zhHans } from './zhHans';
import { zhHant } from './zhHant';
import type { Language } from '../../domain/settings';

export const TRANSLATIONS: Record<Language, Translation> = { en, ja, ko, 'zh-Hant': zhHant, 'zh-Hans': zhHans };
