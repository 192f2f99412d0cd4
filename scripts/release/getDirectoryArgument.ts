/** Returns the script's one command-line argument. */
export function getDirectoryArgument(): string {
  const [, scriptPath, directory] = process.argv;
  if (directory === undefined) throw new Error(`Usage: tsx ${scriptPath} <directory>`);
  return directory;
}
