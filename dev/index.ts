import '../src/configureZod';

import { createPlatform } from '../src/platform/createPlatform';
import { startApp } from '../src/startApp';

startApp(createPlatform());
