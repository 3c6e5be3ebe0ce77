rules_version = '2';

// Whatever is not allowed here is refused: tallies, codes and counters have no rule at all. The
// functions use the Admin SDK, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isAmong(userIds) {
      return request.auth != null && request.auth.uid in userIds;
    }

    function isMemberOf(planId) {
      return isAmong(get(/databases/$(database)/documents/plans/$(planId)).data.memberIds);
    }

    function hasExactly(data, fields) {
      return data is map && data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // One tidy line of 1 to 30 code points, as `displayNameSchema` leaves it. A pattern counts
    // them, because size() counts an emoji twice.
    function isDisplayName(name) {
      return name is string
        && name.matches('.{1,30}')
        && name.matches('[^\\pZ\\p{Cc}]+( [^\\pZ\\p{Cc}]+)*');
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isTextOrNull(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isList(value, maxCount) {
      return value is list && value.size() <= maxCount;
    }

    // Rules cannot loop, so the items are measured joined.
    function isTextList(value, maxCount) {
      return isList(value, maxCount) && value.join('').size() <= 2000;
    }

    // `placeSchema`. The sizes leave room for the longest values that the importer can write.
    function isPlace(place) {
      return hasExactly(place, [
          'id', 'providerId', 'areaId', 'name', 'category', 'kind', 'cuisines', 'lat', 'lng',
          'address', 'photoUrls', 'photoBlurhashes', 'photoCredit', 'rating', 'ratingCount',
          'priceLevel', 'hours', 'features', 'website', 'phone', 'fetchedAt'
        ])
        && isText(place.id, 128)
        && isText(place.providerId, 128)
        && isText(place.areaId, 128)
        && isText(place.name, 600)
        && isText(place.category, 60)
        && isTextOrNull(place.kind, 600)
        && isTextList(place.cuisines, 128)
        && place.lat is number
        && place.lng is number
        && isTextOrNull(place.address, 1200)
        && isTextList(place.photoUrls, 10)
        && isTextList(place.photoBlurhashes, 10)
        && isTextOrNull(place.photoCredit, 1200)
        && (place.rating == null || place.rating is number)
        && (place.ratingCount == null || place.ratingCount is number)
        && place.priceLevel in [null, 1, 2, 3, 4]
        && (place.hours == null || isList(place.hours, 200))
        && isTextList(place.features, 10)
        && isTextOrNull(place.website, 4000)
        && isTextOrNull(place.phone, 600)
        && place.fetchedAt is number;
    }

    // `areaInfoSchema`.
    function isArea(area) {
      return hasExactly(area, [
          'id', 'name', 'zone', 'currencySign', 'dataDate', 'credit', 'creditUrl'
        ])
        && isText(area.name, 120)
        && hasExactly(area.zone, ['name', 'offsets'])
        && isText(area.zone.name, 60)
        && isList(area.zone.offsets, 20)
        && isText(area.currencySign, 10)
        && isTextOrNull(area.dataDate, 10)
        && isText(area.credit, 600)
        && isTextOrNull(area.creditUrl, 600);
    }

    match /users/{userId} {
      // Firebase Auth lets people put any address in their token's picture.
      function isOwnGooglePicture(url) {
        return url == request.auth.token.get('picture', null)
          && url.matches('https://[a-z0-9]+[.]googleusercontent[.]com/.*');
      }

      function areTopics(notify) {
        return hasExactly(notify, ['matches', 'social', 'reminders'])
          && notify.matches is bool
          && notify.social is bool
          && notify.reminders is bool;
      }

      function isProfileEdit(before, after) {
        return after.diff(before).affectedKeys()
            .hasOnly(['displayName', 'avatarUrl', 'pushEnabled', 'notify'])
          && isDisplayName(after.displayName)
          && (after.avatarUrl in [null, before.avatarUrl] || isOwnGooglePicture(after.avatarUrl))
          && after.pushEnabled is bool
          && areTopics(after.notify);
      }

      // A deleted account's token works until it expires, and must store nothing meanwhile.
      function mayStore() {
        return isUser(userId) && exists(/databases/$(database)/documents/users/$(userId));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && isProfileEdit(resource.data, request.resource.data);

      match /wishlist/{placeId} {
        function isWishlistItem(item) {
          return hasExactly(item, ['userId', 'placeId', 'savedAt', 'place', 'area'])
            && item.userId == userId
            && item.placeId == placeId
            && item.savedAt is number
            && isPlace(item.place)
            && isArea(item.area)
            && item.place.id == placeId
            && item.area.id == item.place.areaId;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if mayStore() && isWishlistItem(request.resource.data);
      }

      match /blocked/{blockedId} {
        function isBlock(block) {
          return hasExactly(block, ['userId', 'displayName', 'blockedAt'])
            && block.userId == blockedId
            && blockedId != userId
            && blockedId.matches('[A-Za-z0-9_-]{1,128}')
            && isDisplayName(block.displayName)
            && block.blockedAt is number;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if mayStore() && isBlock(request.resource.data);
      }

      match /reveals/{planId} {
        allow read: if isUser(userId);
        allow create, update: if mayStore()
          && request.resource.data == { 'planId': planId, 'seen': true };
      }

      match /notices/{noticeId} {
        allow read, delete: if isUser(userId);
      }
    }

    match /plans/{planId} {
      allow read: if isAmong(resource.data.memberIds);

      match /members/{memberId} {
        allow read: if isMemberOf(planId);
      }
    }

    match /planPlaces/{planId} {
      allow get: if isMemberOf(planId);
    }

    match /places/{placeId} {
      allow get: if request.auth != null;
    }

    match /swipes/{logId} {
      allow get: if isUser(resource.data.userId);
    }

    match /friendships/{friendshipId} {
      allow read: if isAmong(resource.data.userIds);
    }

    // Not the sender, who would see that it was ignored.
    match /planInvites/{inviteId} {
      allow read: if isUser(resource.data.toUserId);
    }
  }
}
