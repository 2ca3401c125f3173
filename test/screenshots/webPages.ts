import { captureScreens, type Screen } from './support/capture';

function buildScreen(name: string, path: string): Screen {
  return {
    name,
    user: null,
    route: '/',
    steps: (page, { server, errors }) => {
      errors.allowStatus(404);
      return page.goto(server.url + path);
    },
  };
}

captureScreens([
  buildScreen('invite', '/join/K7PM4Q'),
  buildScreen('invalid-invite', '/join/K7'),
  buildScreen('delete-account', '/delete-account'),
  buildScreen('privacy', '/privacy'),
]);
