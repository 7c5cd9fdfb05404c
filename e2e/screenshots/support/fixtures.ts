// The demo school has its own users, so scenes have no `admin` or `staff` fixture.
export {expect, previewTest as test} from '../../support/fixtures';
