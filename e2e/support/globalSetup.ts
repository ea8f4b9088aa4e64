import { startPreviewServer } from '../../dev/previewServer';

export default async function startSharedPreview() {
  const preview = await startPreviewServer({ port: 0 });
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
