export async function saveText(name: string, mime: string, text: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return true;
}
