import { OPTIONAL_TOPICS } from '@stowhood/domain/notifications';
import { BooleanField, EnumField, TextField } from '../../http/dto-fields.js';

const APP_PATH_RULE = {
  label: 'path',
  maxLength: 200,
  pattern: /^[a-z][\w/?=&-]*$/,
  patternMessage: 'That link isn’t valid.',
};

export class UpdatePreferenceDto {
  @EnumField(OPTIONAL_TOPICS)
  topic;

  @BooleanField({ optional: true })
  banner;

  @BooleanField({ optional: true })
  email;

  @BooleanField({ optional: true })
  sms;
}

export class MarkNotificationsReadDto {
  @TextField(APP_PATH_RULE, { optional: true, description: 'Only those that link to this path.' })
  path;
}

export class AppLinkQueryDto {
  @TextField(APP_PATH_RULE, { description: 'A link path of the app, such as rentals/<id>.' })
  path;
}
