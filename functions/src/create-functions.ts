import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { FUNCTIONS_REGION, type CallName } from '@domain/calls';

import { createProfile } from './accounts/create-profile';
import { deleteAccount } from './accounts/delete-account';
import { onProfileChanged } from './accounts/on-profile-changed';
import type { Callable } from './callable';
import type { Dependencies } from './dependencies';
import { addFriend, answerFriendRequest, removeFriend } from './friends/friend-requests';
import { onBlocked } from './friends/on-blocked';
import { createCatalog } from './places/catalog';
import { placeFunctions } from './places/place-functions';
import { goOnWithout, leavePlan, removeMember, setWaitFor } from './plans/change-group';
import { createPlan } from './plans/create-plan';
import { closePlan, deletePlan } from './plans/end-plan';
import { ignoreInvite, inviteFriends } from './plans/invite-friends';
import { joinPlan, previewPlan } from './plans/join-plan';
import { onPlanChanged } from './plans/on-plan-changed';
import { remindMembers } from './plans/remind-members';
import { startNewRound } from './plans/start-new-round';
import { previewNewTime, updatePlan } from './plans/update-plan';
import { recordSwipe } from './swipes/record-swipe';

/** By the name each is deployed under. Every call in `domain/calls.ts` must be among them. */
type Functions = Record<CallName, Callable> & Record<string, unknown>;

export function createFunctions({ push, now, dataFolders }: Dependencies): Functions {
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '256MiB', maxInstances: 10 });
  const context = { push, now, catalog: createCatalog(dataFolders, now) };

  return {
    createProfile: createProfile(context),
    deleteAccount: deleteAccount(context),
    onProfileChanged: onProfileChanged(),

    ...placeFunctions(context.catalog),

    createPlan: createPlan(context),
    previewPlan: previewPlan(context),
    joinPlan: joinPlan(context),
    recordSwipe: recordSwipe(context),
    updatePlan: updatePlan(context),
    previewNewTime: previewNewTime(context),
    setWaitFor: setWaitFor(context),
    remindMembers: remindMembers(context),
    leavePlan: leavePlan(context),
    removeMember: removeMember(context),
    goOnWithout: goOnWithout(context),
    closePlan: closePlan(context),
    deletePlan: deletePlan(),
    startNewRound: startNewRound(context),
    inviteFriends: inviteFriends(context),
    ignoreInvite: ignoreInvite(),
    onPlanChanged: onPlanChanged(context),

    addFriend: addFriend(context),
    answerFriendRequest: answerFriendRequest(context),
    removeFriend: removeFriend(),
    onBlocked: onBlocked(),
  };
}
