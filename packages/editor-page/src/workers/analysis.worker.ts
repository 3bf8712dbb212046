import { Library } from '../analysis/library';
import { inquire, type Inquiry, type Reply } from '../analysis/questions';
import { serve } from './serve';

/** The standard library's index as JSON. The build puts it in, as a blob worker cannot fetch. */
declare const LIBRARY_INDEX: string;

const library = new Library(JSON.parse(LIBRARY_INDEX));

const handlers = {
  inquire: (inquiry: Inquiry, text: string): Reply => inquire(library, inquiry, text),
};

export type AnalysisWorker = typeof handlers;
serve(handlers);
