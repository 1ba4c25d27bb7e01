import { Directory, File, Paths } from 'expo-file-system';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export function removeShareDirectory(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Returns the path for the next shared file, and deletes the previous one. Deleting it any earlier
 * is unsafe: on Android the receiving app may read it after the share sheet has closed.
 */
export function prepareSharedFile(name: string): File {
  removeShareDirectory();
  const directory = getShareDirectory();
  directory.create();
  return new File(directory, name);
}
