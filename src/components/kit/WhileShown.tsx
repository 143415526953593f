/** On a phone, a covered screen keeps its layout, so a list on it needs no care. See the web twin. */
export { Fragment as WhileShown } from 'react';
