@rem `npm start` uses the shell built-in exec, so that signals reach the server. Windows has none.
@%*
