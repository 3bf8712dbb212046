export { aiError } from './ai-error';
export { createCloudProviders } from './cloud-providers';
export { INSTRUCTIONS, toMessages } from './messages';
export { type ReplySink, superviseReply } from './supervision';
