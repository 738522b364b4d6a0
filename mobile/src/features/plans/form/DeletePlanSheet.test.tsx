import { screen } from '@testing-library/react-native';

import { goOffline, pressButton } from '@test/actions';
import { jun, places } from '@test/fixtures';
import { selectPlanOption } from '@test/planForms';
import { seedPlan } from '@test/seed';

describe('Delete', () => {
  it('names what is lost', async () => {
    await selectPlanOption(seedPlan({ members: [jun], items: [places.hamdeokBeach] }), 'Delete');

    expect(screen.getByText(/and its 1 place will be deleted for all 2 members/)).toBeOnTheScreen();
  });

  it('returns to a list without the plan', async () => {
    await selectPlanOption(seedPlan(), 'Delete');
    await pressButton('Delete plan');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await selectPlanOption(seedPlan(), 'Delete');
    await goOffline();
    await pressButton('Delete plan');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});
