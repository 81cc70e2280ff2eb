import { createFakeFileSharing } from './fakeFileSharing';

/** A browser has no share sheet for files, so this downloads them. */
export const browserFileSharing = createFakeFileSharing(({ name, content }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = name;
  link.click();
});
