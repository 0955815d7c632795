title: Prepaid card
hints:
  - Build it one rule at a time, and run it after each. Start with `add` and `pay` on tidy input. `$prefix` includes the space, so compare it with `"add "`.
  - The balance has to be printed after `stop` and after a lock. Leave the loop with `break`, because `exit` would skip the last line.
  - A line is invalid if its prefix is neither of the two, or if `ctype_digit($digits)` is false. Print the message and `continue`. Test for `stop` before this.
  - 'After the guards, cast the digits and use three branches: an add, a payment of at most the balance, and a decline.'
  - Set `$declines` to 0 in both branches that succeed, and add 1 in the third. When it reaches 3, print `locked` and leave the loop.
explanation: |
  The loop deals with the special lines first, using `break` for `stop` and `continue` for anything invalid. Only a well-formed command reaches the cast and the three branches below.

  Two variables carry all that the card needs to remember from one line to the next. Resetting `$declines` after each success is what turns "three declines" into "three in a row".
cases:
  - name: An afternoon at the stalls
    stdin: "add 50\npay 20\npay 40\npay ten\nstop\nadd 5\n"
    output: "declined\ninvalid\nBalance: 30"
  - name: Spending the exact balance
    stdin: "  add 125 \npay 126\npay 125\n"
    output: "declined\nBalance: 0"
  - name: A card that was never used
    stdin: ''
    output: 'Balance: 0'
  - name: Lines that make no sense
    stdin: "add -3\nfly 2\n\n0\npay 1.5\nadd\nadd12\nadd 7\n"
    output: "invalid\ninvalid\ninvalid\ninvalid\ninvalid\ninvalid\ninvalid\nBalance: 7"
  - name: Almost a command
    stdin: "ADD 5\nadd  5\nstopped\nadd 3\n"
    output: "invalid\ninvalid\ninvalid\nBalance: 3"
  - name: Three declines lock the card
    stdin: "add 4\npay 5\npay 6\npay 7\nadd 9\n"
    output: "declined\ndeclined\ndeclined\nlocked\nBalance: 4"
  - name: A top-up restarts the count
    stdin: "pay 9\npay 9\nadd 1\npay 9\n"
    output: "declined\ndeclined\ndeclined\nBalance: 1"
  - name: Paying 0 restarts the count
    stdin: "pay 2\npay 2\npay 0\npay 2\nadd 6\n"
    output: "declined\ndeclined\ndeclined\nBalance: 6"
  - name: An invalid line keeps the count
    stdin: "pay 1\npay 1\nhelp\npay 1\nadd 8\n"
    output: "declined\ndeclined\ninvalid\ndeclined\nlocked\nBalance: 0"
