import 'tsx/cjs';

export { default } from '../browser/app.config';
