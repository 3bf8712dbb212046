export { articleForException, lookUp, openArticle } from './entrances';
export { LibraryScreen } from './LibraryScreen';
