// Load these through this one module. Metro moves whatever two lazy chunks share into the script
// that every launch loads, and pdf-lib is too large for that.
export { paperAsPdf } from '../utils/pdf/addPaper';
export { makeRecoverySheet } from './sync/recoverySheet';
