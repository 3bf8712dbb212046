export { previewTool } from './preview-tool';
