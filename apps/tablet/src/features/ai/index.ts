export { aiTool } from './ai-tool';
export { AiSettings } from './providers/AiSettings';
export { startAi } from './start';
