<?php
$name = fgets(STDIN);
$bill = (int) fgets(STDIN);
// Read the tip percentage and people.

// Tidy the name.

// In cents: tip, total, share, rest.

// Add the three amounts to the output.
echo "$name\n";
printf("Total: \n");
printf("Each: \n");
printf("Cents left: \n");
