export { HostingSettings } from './components/HostingSettings';
export { deployTool, hostImportSources, startDeploy } from './deploy-feature';
export { DeployScreen } from './DeployScreen';
