import { nanoid } from 'nanoid/non-secure';

export const createId = (): string => nanoid(14);
