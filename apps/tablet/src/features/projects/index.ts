export type { Project } from './project';
export type { ImportSource, ProjectAction } from './project-actions';
export {
  adoptProject,
  beforeProjectDelete,
  getProject,
  updateProject,
  useProject,
  useProjects,
} from './projects-store';
export { ProjectsScreen } from './ProjectsScreen';
export {
  beforeProjectClose,
  closeProject,
  getOpenProjectId,
  onOpenProjectChange,
  openProject,
  showProjectList,
  startProjects,
  useEditorShown,
} from './session-store';
