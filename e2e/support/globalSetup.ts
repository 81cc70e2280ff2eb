export { exportPreview as default } from '../../dev/preview/previewExport';
