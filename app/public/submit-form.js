// For a page that a link in a mail opens, so that one tap is enough.
document.querySelector("form").submit();
