/** How a job runs, beyond a plain script. */
export interface JobOptions {
  mode?: string;
}

export interface WorkbenchCommand {
  type: string;
}

export interface WorkbenchMessage {
  type: string;
}
