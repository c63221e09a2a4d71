import { disposePhones } from './phone';

afterEach(disposePhones);
