import { describeRuntimes } from '../support';
import { debuggerContract } from './debugger';
import { packagesContract, unitTestsContract } from './projects';
import { promptContract } from './prompt';
import { turtleContract } from './turtle';

// One file, so that each runtime starts once.
describeRuntimes((python) => {
  describe('prompt', () => promptContract(python));
  describe('debugger', () => debuggerContract(python));
  describe('turtle', () => turtleContract(python));
  describe('packages', () => packagesContract(python));
  describe('Run tests', () => unitTestsContract(python));
});
