import { screen, waitFor } from '@testing-library/react-native';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { EDITED_FORMS } from './editScenarios';
import { TYPED_TEXT } from './scenarioSteps';

const CONFLICT_TITLE = 'Someone else has just edited this';
const COLLEAGUE_TEXT = 'Saved by a colleague';

it.each(Object.entries(EDITED_FORMS))(
  "replaces a colleague's change to %s only after a confirmation",
  async (_name, { collectionPath, field, fieldLabel, openForm }) => {
    const reference = backendContext.firestore.doc(`${collectionPath}/${await openForm()}`);
    await fillField(fieldLabel, TYPED_TEXT);
    await reference.update({ [field]: COLLEAGUE_TEXT });

    await pressButton('Save');
    await confirmAction(CONFLICT_TITLE, 'Keep editing');
    await waitFor(() => expect(screen.queryByText(CONFLICT_TITLE)).toBeNull());
    expect((await reference.get()).get(field)).toBe(COLLEAGUE_TEXT);
    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();

    await pressButton('Save');
    await confirmAction(CONFLICT_TITLE, 'Replace with mine');
    await waitFor(async () => expect((await reference.get()).get(field)).toBe(TYPED_TEXT));
  },
);
