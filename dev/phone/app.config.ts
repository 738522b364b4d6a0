import 'tsx/cjs';

export { baseConfig as default } from '../../mobile/app.config';
