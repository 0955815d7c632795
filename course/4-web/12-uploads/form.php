<form method="post"
  enctype="multipart/form-data">
  <label>Your file
    <input type="file" name="file">
  </label>
  <button>Send</button>
</form>
