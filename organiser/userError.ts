/** A mistake of the user's. Its message is the whole of what they are shown. */
export class UserError extends Error {}

export function refuse(message: string): never {
  throw new UserError(message);
}

/** Runs a library on the user's file, and words its failure as `message`. */
export function refusingAs<T>(message: string, parse: () => T): T {
  try {
    return parse();
  } catch (cause) {
    throw cause instanceof UserError
      ? cause
      : new UserError(message, { cause });
  }
}

const FILE_ERROR_WORDS: Record<string, string> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder, where a file is needed',
  ENOTDIR: 'is a file, where a folder is needed',
  EEXIST: 'already exists',
  EACCES: 'is not open to this user',
  EPERM: 'is not open to this user',
  EROFS: 'is on a read-only disk',
  EBUSY: 'is in use by another program: close it there and try again',
  ENOSPC: 'cannot be written, because the disk is full',
};

/** Words for a mistake or a file-system refusal; null for a fault of ours. */
export function explainError(error: unknown): string | null {
  if (error instanceof UserError) {
    return error.message;
  }
  const { code = '', path = 'A file' } = error as NodeJS.ErrnoException;
  return code in FILE_ERROR_WORDS ? `${path} ${FILE_ERROR_WORDS[code]}.` : null;
}
