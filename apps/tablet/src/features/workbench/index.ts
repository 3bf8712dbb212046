export { startWorkbench } from './start-workbench';
export { workbenchTool } from './workbench-tool';
