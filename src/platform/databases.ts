import type { Databases } from '@/services/ports';
import { openOpSqlite } from './opSqlite';

export const databases: Databases = { open: openOpSqlite };
