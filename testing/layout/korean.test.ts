import { testScreens } from './testScreens';

testScreens('ko');
