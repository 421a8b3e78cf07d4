import { t } from 'i18next';

import {
  archiveClass,
  changeEnrolments,
  listClasses,
} from '../../src/services/generated';
import { addDays } from '../../src/utils/dates';
import { expect, test } from '../support/fixtures';
import { createEmptyMasjid, openFromOffice } from '../support/office';
import { actAs, getToday } from '../support/server';

test('a new masjid', async ({ phone, capture }) => {
  await phone.signIn(await createEmptyMasjid());
  await capture('office-setup');
  await phone.openFromMenu(t('classes.title'));
  await capture('classes-empty-admin');
  await phone.tapButton(t('classes.create'));
  await phone.tapButton(t('common.save'));
  await capture('class-editor-invalid');
  await phone.tapButton(t('common.close'));
  await openFromOffice(phone, 'Members');
  await capture('members-empty');
  await phone.tapButton(t('member.add.one'));
  await capture('member-new');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('member.requests.title'));
  await capture('office-requests-empty');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('office.links.MasjidEditor.title'));
  await capture('office-masjid');
  await phone.tapButton(t('office.masjid.timezone'));
  await phone.getField(t('office.masjid.city')).fill('lon');
  await capture('office-timezone');
});

test('place requests', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.admin);
  await phone.openFromMenu(t('office.title'));
  await capture('office');
  await phone.tapButton(t('member.requests.title'));
  await capture('office-requests');
  await phone.getButton(t('member.existing.action')).nth(1).click();
  await capture('office-existing-learner');
  await phone.tapButton('Naima Nasser');
  await capture('office-existing-learner-confirm');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.tapButton(t('common.close'));

  const approveButtons = phone.getButton(t('member.requests.approve'));
  await approveButtons.first().click();
  await expect(approveButtons).toHaveCount(3);
  await phone.getButton(t('member.requests.decline')).first().click();
  await capture('office-requests-decline');
  await phone.tapDialogButton(t('member.requests.decline'));
  await expect(approveButtons).toHaveCount(2);
});

test('members', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.admin);
  await openFromOffice(phone, 'Members');
  await capture('members');
  await phone.getField(t('member.search.label')).fill('%');
  await expect(phone.getText(t('member.empty.search.title'))).toBeVisible();
  await capture('members-no-match');
  await phone.getField(t('member.search.label')).fill('yusuf');
  await phone.tapButton('Yusuf Malik');
  await capture('member-learner');
  await phone.tapButton(t('member.actions.erase.label'));
  await capture('member-erase');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.tapButton(t('common.edit'));
  await phone.setOnline(false);
  await capture('member-editor-offline');
  await phone.setOnline(true);
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('member.actions.detach.label'));
  await phone.tapDialogButton(t('member.actions.detach.label'));
  await phone.tapButton(t('member.login.none'));
  await capture('member-invite');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await phone.getField(t('member.search.label')).clear();
  await phone.tapTab(t('member.groups.staff'));
  await phone.tapButton('Amina Said');
  await capture('member-teacher');
  await phone.tapButton(t('common.back'));
  await phone.stallRequests('/members*');
  await phone.tapTab(t('member.groups.removed'));
  await capture('members-loading');
});

test('managing a class', async ({ phone, demo, capture }) => {
  async function openEditor() {
    await phone.tapButton(t('common.moreActions'));
    await phone.tapButton(t('classes.form.edit.title'));
  }

  await phone.signIn(demo.admin);
  await phone.openClassTab('Qa’idah 1', t('member.title'));
  await capture('class-members');
  await phone.tapButton(t('member.tab.select'));
  await phone.tapChoice('Idris Khan');
  await phone.tapChoice('Anas Jama');
  await capture('class-members-selected');
  await phone.tapButton(t('member.enrolment.move.action'));
  await phone.tapButton(t('member.enrolment.newClass'));
  await phone.tapChoice('Hifz');
  await capture('class-members-move');
  await phone.tapButton(t('member.enrolment.move.action'));
  await expect(
    phone.getText(t('common.learnerCount', { count: 16 })),
  ).toBeVisible();

  await phone.tapButton(t('member.add.several'));
  await capture('class-members-add');
  await phone.tapButton(t('member.add.existing'));
  await phone.tapChoice('Adam Nielsen');
  await capture('class-members-picker');
  await phone.tapButton(t('member.add.selected', { count: 1 }));
  await expect(phone.getButton('Adam Nielsen')).toBeVisible();

  await openEditor();
  await phone.tapButton(t('classes.form.edit.validFrom'));
  await phone.pickDateTime(addDays(getToday(), 30));
  await phone.tapButton(t('common.save'));
  await openEditor();
  await capture('class-editor');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.moreActions'));
  await phone.tapButton(t('classes.archive.action'));
  await phone.tapDialogButton(t('classes.archive.action'));
  await expect(phone.getText(t('classes.archivedClass')).first()).toBeVisible();
  await phone.tapButton(t('common.moreActions'));
  await capture('class-actions');
});

test('a learner with no class', async ({ phone, school, capture }) => {
  await changeEnrolments({
    ...actAs(school.admin),
    body: {
      learnerIds: school.learnerIds,
      fromClassId: school.classId,
      effectiveOn: getToday(),
    },
  });
  await phone.signIn(school.learner);
  await phone.openFromMenu(t('classes.title'));
  await capture('classes-empty-learner');
});

test('a teacher’s view of the members', async ({ phone, school, capture }) => {
  await phone.signIn(school.teacher);
  await phone.openClassTab('Qur’an 2', t('member.title'));
  await capture('class-members-teacher');
});

test('the requests and links of archived classes', async ({
  phone,
  demo,
  capture,
}) => {
  const { data } = await listClasses(actAs(demo.admin));
  for (const { id: classId } of data.items) {
    await archiveClass({ ...actAs(demo.admin), path: { classId } });
  }
  await phone.signIn(demo.admin);
  await openFromOffice(phone, 'JoinLinks');
  await expect(phone.getText(t('classes.archivedClass')).first()).toBeVisible();
  await capture('invite-links-archived');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('member.requests.title'));
  await expect(
    phone.getButton(t('member.errors.enrolment_class_archived')).first(),
  ).toBeVisible();
  await capture('office-requests-archived');
});
