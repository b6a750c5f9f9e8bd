export { PersonalInformationScreen as default } from '../../../src/features/settings/personal-information-screen';
