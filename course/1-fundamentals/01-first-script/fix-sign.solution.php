<?php
echo "Gone to lunch\n";
echo "Back at two\n";
