<?php
echo "Next ferry\n";
echo "Pier 4\n";
