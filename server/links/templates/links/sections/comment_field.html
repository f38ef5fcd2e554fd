<label>{{ texts.comment }}<textarea name="comment" rows="2" maxlength="{{ max_comment_length }}">{{ typed_comment }}</textarea></label>
