<?php
echo '$product\n';
echo "Net $gramsg\n";
