import { expect, test } from './support/fixtures';

async function openTodayInEditor(phone) {
  await phone.openTab('Menus');
  await phone.tapButton(/, Today, /);
}

test('allergen flag highlights the dessert and totals are summed', async ({
  school,
  openPhone,
}) => {
  const student = await school.createStudent('Lucía Castro', { allergens: ['milk'] });
  const adminPhone = await openPhone({ user: school.admin });
  await openTodayInEditor(adminPhone);
  await adminPhone.fillFields({
    Dessert: 'Yoghurt',
    'Dessert: Energy (kcal)': '95,1',
    'Dessert: Protein (g)': '4',
  });
  await adminPhone.tapButton(/^Allergens: /);
  await adminPhone.getControl('checkbox', 'Milk').click();
  await adminPhone.tapDialogButton('Done');
  await adminPhone.fillFields({
    'First course': 'Lentils',
    'First course: Energy (kcal)': '285.4',
    'First course: Protein (g)': '12,5',
  });
  await adminPhone.tapButton('Save');
  await adminPhone.tapButton('Publish month');
  await adminPhone.tapDialogButton('Publish');
  await expect(adminPhone.getText('1 day published')).toBeVisible();

  const parentPhone = await openPhone({ user: await school.createParent([student]) });
  await parentPhone.tapButton(/^Today’s menu/);

  await expect(parentPhone.getText('Contains milk, on Lucía’s allergy list')).toBeVisible();
  await expect(parentPhone.page.getByLabel('kcal: 381')).toBeVisible();
  await expect(parentPhone.page.getByLabel('Protein: 17 g')).toBeVisible();
});

test('draft menu is hidden from parents', async ({ school, openPhone }) => {
  const parent = await school.createParent([await school.createStudent('Lucía Castro')]);
  const adminPhone = await openPhone({ user: school.admin });
  await openTodayInEditor(adminPhone);
  await adminPhone.fillFields({ 'First course': 'Lentils' });
  await adminPhone.tapButton('Save');
  await expect(adminPhone.getControl('button', /, Today, Draft$/)).toBeVisible();

  const parentPhone = await openPhone({ user: parent, path: `/menus/${school.today}` });

  await expect(parentPhone.getText('No menu published')).toBeVisible();
});

for (const timezoneId of ['Europe/Madrid', 'America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a phone in ${timezoneId} shows each dish on its date`, async ({ school, openPhone }) => {
    const month = school.today.slice(0, 7);
    await school.saveMenu(`${month}-01`, { first: { name: 'Lentils' } });
    await school.saveMenu(`${month}-02`, { first: { name: 'Paella' } });
    await school.publishMonth(school.today);
    const user = await school.createParent([await school.createStudent('Lucía Castro')]);
    const phone = await openPhone({ user, path: '/menus', contextOptions: { timezoneId } });
    const todayLabel = new RegExp(`day ${Number(school.today.slice(8))} \\w+, Today`);
    await expect(phone.getControl('button', todayLabel)).toBeVisible();

    await phone.tapButton(/day 1 \w+, .*Menu published$/);

    await expect(phone.getControl('heading', /day 1 \w+$/)).toBeVisible();
    await expect(phone.getText('Lentils')).toBeVisible();
  });
}
