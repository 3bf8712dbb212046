export type AiServices = object;
