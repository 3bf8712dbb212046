export type Counter =
  'imports' | 'codingSessions' | 'aiSessions' | 'previews' | 'jobs' | 'deployments';
